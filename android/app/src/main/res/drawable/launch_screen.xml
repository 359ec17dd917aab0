<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/plate" />
    <item
        android:width="240dp"
        android:height="240dp"
        android:drawable="@drawable/lamp_mark"
        android:gravity="center" />
</layer-list>
