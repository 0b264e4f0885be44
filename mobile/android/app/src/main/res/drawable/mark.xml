<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
  <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M37,33h34l6,13a5.75,5.75 0 0 1 -11.5,0a5.75,5.75 0 0 1 -11.5,0a5.75,5.75 0 0 1 -11.5,0a5.75,5.75 0 0 1 -11.5,0zM35,55h38v17a3,3 0 0 1 -3,3h-32a3,3 0 0 1 -3,-3zM44,62.75h11v-4.25l9,6.5l-9,6.5v-4.25h-11z" />
</vector>
