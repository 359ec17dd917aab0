<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/plate" />
    <foreground android:drawable="@drawable/lamp_mark" />
    <monochrome android:drawable="@drawable/lamp_mark" />
</adaptive-icon>
