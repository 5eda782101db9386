<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="110"
    android:viewportHeight="110">
    <group
        android:translateX="5"
        android:translateY="5">
        <path
            android:pathData="M8,50 A42,42 0 0 1 50,8"
            android:strokeAlpha="0.25"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="15" />
        <path
            android:pathData="M50,8 A42,42 0 1 1 8,50"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="15" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M33,50 A17,17 0 0 1 67,50 A17,17 0 0 1 33,50 Z" />
    </group>
</vector>
