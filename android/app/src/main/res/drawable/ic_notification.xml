<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
  <path android:fillColor="#FFFFFF" android:pathData="M11,20C11.2,17 11,15.4 10.4,13.4L11.8,12.4L12.2,10L13.8,10.6C13.1,13.6 13,16.6 13.2,20z" />
  <path android:fillColor="#FFFFFF" android:pathData="M11.4,14.4C6.2,15 2.6,12.2 2.2,7C7.4,6.4 11,9.2 11.4,14.4z" />
  <path android:fillColor="#FFFFFF" android:pathData="M12.4,11.4C12.1,5.6 15.8,2 21.8,2.3C22.1,8.1 18.4,11.7 12.4,11.4z" />
  <path android:fillColor="#FFFFFF" android:pathData="M4.5,22C6.5,19.4 9.1,18.4 12,18.4C14.9,18.4 17.5,19.4 19.5,22z" />
</vector>
