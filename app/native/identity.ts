/** The bundle id on iOS and the application id on Android. The stores never let it change. */
export const APP_ID = 'com.example.shiftattendance';

/** The stores want a higher one with each upload. */
export const BUILD_NUMBER = 1;
