// Expo Router needs this first, for Fast Refresh in a browser.
import '@expo/metro-runtime';
// Before the router, so that the storage is read while that loads.
import '@/screens/start-early';
import 'expo-router/entry';
