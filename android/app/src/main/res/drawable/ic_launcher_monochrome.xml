<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
  <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M39.5,30h29a3.5,3.5 0 0 1 3.5,3.5v41a3.5,3.5 0 0 1 -3.5,3.5h-29a3.5,3.5 0 0 1 -3.5,-3.5v-41a3.5,3.5 0 0 1 3.5,-3.5zM39.800000000000004,32.6h28.400000000000002a1.2,1.2 0 0 1 1.2,1.2v40.4a1.2,1.2 0 0 1 -1.2,1.2h-28.400000000000002a1.2,1.2 0 0 1 -1.2,-1.2v-40.4a1.2,1.2 0 0 1 1.2,-1.2z" />
  <path android:fillColor="#FFFFFF" android:pathData="M39.5,30h29a3.5,3.5 0 0 1 3.5,3.5v4l-2.25,2.2l-2.25,-2.2l-2.25,2.2l-2.25,-2.2l-2.25,2.2l-2.25,-2.2l-2.25,2.2l-2.25,-2.2l-2.25,2.2l-2.25,-2.2l-2.25,2.2l-2.25,-2.2l-2.25,2.2l-2.25,-2.2l-2.25,2.2l-2.25,-2.2v-4a3.5,3.5 0 0 1 3.5,-3.5z" />
  <path android:fillColor="#FFFFFF" android:pathData="M53,69C53.2,64 53,61.6 52.2,59L53.6,58.6L54.2,55.6L55.8,56C55.1,60 55,64 55.2,69z" />
  <path android:fillColor="#FFFFFF" android:pathData="M53.4,59.6C46.4,60.4 41.6,56.6 41.2,49.8C48.2,49 53,52.8 53.4,59.6z" />
  <path android:fillColor="#FFFFFF" android:pathData="M54.4,56.4C54,48.6 59,43.8 67,44.2C67.4,52 62.4,56.8 54.4,56.4z" />
  <path android:fillColor="#FFFFFF" android:pathData="M36,71.5C42,68.2 48,66.8 54,66.8C60,66.8 66,68.2 72,71.5v3a3.5,3.5 0 0 1 -3.5,3.5h-29a3.5,3.5 0 0 1 -3.5,-3.5z" />
</vector>
