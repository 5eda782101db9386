<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="216"
    android:viewportHeight="216">
    <group
        android:translateX="58"
        android:translateY="58">
        <path
            android:pathData="M8,50 A42,42 0 0 1 50,8"
            android:strokeAlpha="0.25"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="15" />
        <path
            android:pathData="M50,8 A42,42 0 1 1 8,50"
            android:strokeColor="#8FD6F0"
            android:strokeLineCap="round"
            android:strokeWidth="15" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M33,50 A17,17 0 0 1 67,50 A17,17 0 0 1 33,50 Z" />
    </group>
</vector>
