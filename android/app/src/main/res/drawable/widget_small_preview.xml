<?xml version="1.0" encoding="utf-8"?>
<!-- Without words, so that it serves every language. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="160dp"
    android:height="160dp"
    android:autoMirrored="true"
    android:viewportWidth="160"
    android:viewportHeight="160">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M22,0h116a22,22 0,0 1,22,22v116a22,22 0,0 1,-22,22h-116a22,22 0,0 1,-22,-22v-116a22,22 0,0 1,22,-22z" />
    <path
        android:fillColor="#D9480F"
        android:pathData="M25,16h16a9,9 0,0 1,9,9v16a9,9 0,0 1,-9,9h-16a9,9 0,0 1,-9,-9v-16a9,9 0,0 1,9,-9z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M31,25a8.2,8.2 0,1 0,10,10a7.4,7.4 0,0 1,-10,-10z" />
    <path
        android:fillColor="#087A68"
        android:pathData="M23,84h78a7,7 0,0 1,7,7v8a7,7 0,0 1,-7,7h-78a7,7 0,0 1,-7,-7v-8a7,7 0,0 1,7,-7z" />
    <path
        android:fillColor="#3A3A3C"
        android:pathData="M21,115h98a5,5 0,0 1,5,5v0a5,5 0,0 1,-5,5h-98a5,5 0,0 1,-5,-5v-0a5,5 0,0 1,5,-5z" />
    <path
        android:fillColor="#A1A1A8"
        android:pathData="M20,134h68a4,4 0,0 1,4,4v0a4,4 0,0 1,-4,4h-68a4,4 0,0 1,-4,-4v-0a4,4 0,0 1,4,-4z" />
</vector>
