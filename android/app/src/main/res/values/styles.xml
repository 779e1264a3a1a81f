<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="android:windowBackground">@color/ringtally_background</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/ringtally_background</item>
        <item name="android:statusBarColor">@color/ringtally_background</item>
        <item name="android:navigationBarColor">@color/ringtally_background</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Text selection handles and the date picker. -->
        <item name="colorAccent">@color/ringtally_accent_text</item>
    </style>

</resources>
