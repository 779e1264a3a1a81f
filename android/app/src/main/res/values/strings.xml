<resources>
    <string name="app_name">RingTally</string>
</resources>
