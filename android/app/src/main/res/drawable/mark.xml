<?xml version="1.0" encoding="utf-8"?>
<!-- The path of assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="1.6"
        android:strokeLineJoin="round"
        android:pathData="M48.3,42.2L48.3,34.5L54,28.8L59.7,34.5L59.7,42.2Z M36.2,36.2L44.7,36.2L44.7,42.2L42.2,42.2L42.2,44.7L36.2,44.7Z M65.8,48.3L73.5,48.3L79.2,54L73.5,59.7L65.8,59.7Z M71.8,36.2L71.8,44.7L65.8,44.7L65.8,42.2L63.3,42.2L63.3,36.2Z M59.7,65.8L59.7,73.5L54,79.2L48.3,73.5L48.3,65.8Z M71.8,71.8L63.3,71.8L63.3,65.8L65.8,65.8L65.8,63.3L71.8,63.3Z M42.2,59.7L34.5,59.7L28.8,54L34.5,48.3L42.2,48.3Z M36.2,71.8L36.2,63.3L42.2,63.3L42.2,65.8L44.7,65.8L44.7,71.8Z M54,49.6L58.4,54L54,58.4L49.6,54Z" />
</vector>
