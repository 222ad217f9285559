<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <gradient android:angle="270" android:startColor="#3A6329" android:endColor="#2B4D21" />
</shape>
