<resources>
    <!-- The values of src/theme/tokens.ts. -->
    <color name="ringtally_background">#050505</color>
    <color name="ringtally_accent">#C91D24</color>
    <color name="ringtally_accent_text">#FF8A8E</color>
</resources>
