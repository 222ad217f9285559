<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
  <group android:rotation="-13" android:pivotX="54" android:pivotY="72">
    <path android:fillColor="#9DC26B" android:pathData="M41,33h26a3.5,3.5 0 0 1 3.5,3.5v34a3.5,3.5 0 0 1 -3.5,3.5h-26a3.5,3.5 0 0 1 -3.5,-3.5v-34a3.5,3.5 0 0 1 3.5,-3.5z" />
  </group>
  <group android:rotation="13" android:pivotX="54" android:pivotY="72">
    <path android:fillColor="#6E9F48" android:pathData="M41,33h26a3.5,3.5 0 0 1 3.5,3.5v34a3.5,3.5 0 0 1 -3.5,3.5h-26a3.5,3.5 0 0 1 -3.5,-3.5v-34a3.5,3.5 0 0 1 3.5,-3.5z" />
  </group>
  <path android:fillColor="#16280F" android:fillAlpha="0.3" android:pathData="M39.4,30.6h29.200000000000003a4,4 0 0 1 4,4v40.8a4,4 0 0 1 -4,4h-29.200000000000003a4,4 0 0 1 -4,-4v-40.8a4,4 0 0 1 4,-4z" />
  <path android:fillColor="#F7FAE8" android:pathData="M39.5,30h29a3.5,3.5 0 0 1 3.5,3.5v41a3.5,3.5 0 0 1 -3.5,3.5h-29a3.5,3.5 0 0 1 -3.5,-3.5v-41a3.5,3.5 0 0 1 3.5,-3.5z" />
  <path android:fillColor="#E8983E" android:pathData="M39.5,30h29a3.5,3.5 0 0 1 3.5,3.5v4l-2.25,2.2l-2.25,-2.2l-2.25,2.2l-2.25,-2.2l-2.25,2.2l-2.25,-2.2l-2.25,2.2l-2.25,-2.2l-2.25,2.2l-2.25,-2.2l-2.25,2.2l-2.25,-2.2l-2.25,2.2l-2.25,-2.2l-2.25,2.2l-2.25,-2.2v-4a3.5,3.5 0 0 1 3.5,-3.5z" />
  <path android:fillColor="#7DB04C" android:pathData="M53.4,59.6C46.4,60.4 41.6,56.6 41.2,49.8C48.2,49 53,52.8 53.4,59.6z" />
  <path android:fillColor="#5A9140" android:pathData="M54.4,56.4C54,48.6 59,43.8 67,44.2C67.4,52 62.4,56.8 54.4,56.4z" />
  <path android:fillColor="#3A6329" android:pathData="M53.4,59.6C50.6,56.4 48,54.4 45,52.8C48.6,53.8 51.4,55.8 53.9,58.6z" />
  <path android:fillColor="#3A6329" android:pathData="M54.2,56C56.8,52.2 59.8,49.4 63.4,47.6C60.2,50.2 57.6,53 55.4,56.8z" />
  <path android:fillColor="#3A6329" android:pathData="M53,69C53.2,64 53,61.6 52.2,59L53.6,58.6L54.2,55.6L55.8,56C55.1,60 55,64 55.2,69z" />
  <path android:fillColor="#7A4E2A" android:pathData="M36,71.5C42,68.2 48,66.8 54,66.8C60,66.8 66,68.2 72,71.5v3a3.5,3.5 0 0 1 -3.5,3.5h-29a3.5,3.5 0 0 1 -3.5,-3.5z" />
  <path android:fillColor="#F3D9A4" android:pathData="M44,74.30000000000001c0.6,-1.9 2.3,-2.7 3.4,-2.1c1,0.7 0.6,2.1 -0.6,2.5c-0.9,0.3 -1.9,0.1 -2.8,-0.4zM52.2,73.30000000000001c0.6,-1.9 2.3,-2.7 3.4,-2.1c1,0.7 0.6,2.1 -0.6,2.5c-0.9,0.3 -1.9,0.1 -2.8,-0.4zM60.4,74.30000000000001c0.6,-1.9 2.3,-2.7 3.4,-2.1c1,0.7 0.6,2.1 -0.6,2.5c-0.9,0.3 -1.9,0.1 -2.8,-0.4z" />
</vector>
