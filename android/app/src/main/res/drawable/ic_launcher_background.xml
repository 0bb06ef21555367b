<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="270"
        android:endColor="#3F3AC0"
        android:startColor="#625DE8" />
</shape>
