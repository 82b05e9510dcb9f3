// One file for each platform, so that each of Jest's two workers compiles React Native once.
import './journeys/sign-in';
import './journeys/core-jobs';
import './journeys/offline';
import './journeys/photos';
import './journeys/device';
import './journeys/every-screen';
