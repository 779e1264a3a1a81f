<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.19" android:scaleY="0.19" android:translateX="19.23" android:translateY="27.02">
        <path android:pathData="M84,72C62,62 46,76 44,98c-1,12 -5,19 -12,25c26,3 40,-12 44,-30z" android:fillColor="#F1C65B" />
        <path android:pathData="M77,82a22,22 0,1 0,44 0a22,22 0,1 0,-44 0z" android:fillColor="#FFFFFF" />
        <path android:pathData="M124,122l46,42" android:strokeColor="#FFFFFF" android:strokeWidth="42" android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M176,158l62,-46l66,-54" android:strokeColor="#FFFFFF" android:strokeWidth="29" android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M306,58l-9,-17" android:strokeColor="#FFFFFF" android:strokeWidth="17" android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M168,170l-4,50l-2,46" android:strokeColor="#FFFFFF" android:strokeWidth="29" android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M162,273h-24" android:strokeColor="#FFFFFF" android:strokeWidth="15" android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M128,108l36,-14l26,-26" android:strokeColor="#FFFFFF" android:strokeWidth="17" android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M114,128l-14,34l-22,-20" android:strokeColor="#FFFFFF" android:strokeWidth="17" android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M144,170l29,-32" android:strokeColor="#050505" android:strokeWidth="10" android:strokeLineCap="butt" android:strokeLineJoin="round" />
        <path android:pathData="M148,166l-20,30M148,166l-8,38" android:strokeColor="#050505" android:strokeWidth="7" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
