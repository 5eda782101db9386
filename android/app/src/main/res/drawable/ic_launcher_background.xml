<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="270"
        android:endColor="@color/hero_bottom"
        android:startColor="@color/hero_top" />
</shape>
