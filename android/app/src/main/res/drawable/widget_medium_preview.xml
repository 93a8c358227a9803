<?xml version="1.0" encoding="utf-8"?>
<!-- Without words, so that it serves every language. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="340dp"
    android:height="160dp"
    android:autoMirrored="true"
    android:viewportWidth="340"
    android:viewportHeight="160">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M22,0h296a22,22 0,0 1,22,22v116a22,22 0,0 1,-22,22h-296a22,22 0,0 1,-22,-22v-116a22,22 0,0 1,22,-22z" />
    <path
        android:fillColor="#D9480F"
        android:pathData="M24,19h14a8,8 0,0 1,8,8v14a8,8 0,0 1,-8,8h-14a8,8 0,0 1,-8,-8v-14a8,8 0,0 1,8,-8z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M29,26a8.2,8.2 0,1 0,10,10a7.4,7.4 0,0 1,-10,-10z" />
    <path
        android:fillColor="#3A3A3C"
        android:pathData="M61,29h110a5,5 0,0 1,5,5v0a5,5 0,0 1,-5,5h-110a5,5 0,0 1,-5,-5v-0a5,5 0,0 1,5,-5z" />
    <path
        android:fillColor="#087A68"
        android:pathData="M278,28h40a6,6 0,0 1,6,6v0a6,6 0,0 1,-6,6h-40a6,6 0,0 1,-6,-6v-0a6,6 0,0 1,6,-6z" />
    <path
        android:fillColor="#1971C2"
        android:pathData="M24,65h14a8,8 0,0 1,8,8v14a8,8 0,0 1,-8,8h-14a8,8 0,0 1,-8,-8v-14a8,8 0,0 1,8,-8z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M29,72a8.2,8.2 0,1 0,10,10a7.4,7.4 0,0 1,-10,-10z" />
    <path
        android:fillColor="#3A3A3C"
        android:pathData="M61,75h86a5,5 0,0 1,5,5v0a5,5 0,0 1,-5,5h-86a5,5 0,0 1,-5,-5v-0a5,5 0,0 1,5,-5z" />
    <path
        android:fillColor="#087A68"
        android:pathData="M278,74h40a6,6 0,0 1,6,6v0a6,6 0,0 1,-6,6h-40a6,6 0,0 1,-6,-6v-0a6,6 0,0 1,6,-6z" />
    <path
        android:fillColor="#D6336C"
        android:pathData="M24,111h14a8,8 0,0 1,8,8v14a8,8 0,0 1,-8,8h-14a8,8 0,0 1,-8,-8v-14a8,8 0,0 1,8,-8z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M29,118a8.2,8.2 0,1 0,10,10a7.4,7.4 0,0 1,-10,-10z" />
    <path
        android:fillColor="#3A3A3C"
        android:pathData="M61,121h130a5,5 0,0 1,5,5v0a5,5 0,0 1,-5,5h-130a5,5 0,0 1,-5,-5v-0a5,5 0,0 1,5,-5z" />
    <path
        android:fillColor="#087A68"
        android:pathData="M278,120h40a6,6 0,0 1,6,6v0a6,6 0,0 1,-6,6h-40a6,6 0,0 1,-6,-6v-0a6,6 0,0 1,6,-6z" />
</vector>
