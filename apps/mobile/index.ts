// Background tasks are defined here, since a start without a screen loads no route.
import '@/engine/location-task';
import 'expo-router/entry';
