<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@drawable/ic_launcher_background" />
    <foreground android:drawable="@drawable/ic_launcher_foreground" />
    <!-- A themed icon takes only the drawing's opacity, so the same one serves. -->
    <monochrome android:drawable="@drawable/ic_launcher_foreground" />
</adaptive-icon>
