// One file, so that Jest sets up its sandbox once for each platform.
import './journeys/sign-in';
import './journeys/core-jobs';
import './journeys/offline';
import './journeys/photos';
import './journeys/device';
import './journeys/every-screen';
