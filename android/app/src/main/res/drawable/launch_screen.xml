<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/background" />
    <item
        android:width="112dp"
        android:height="112dp"
        android:drawable="@drawable/ic_mark"
        android:gravity="center" />
</layer-list>
