const POSITION_OPTIONS = { enableHighAccuracy: true, maximumAge: 0, timeout: 8000 };

export const location = {
  getPosition: () =>
    new Promise(resolve => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy }),
        () => resolve(null),
        POSITION_OPTIONS
      );
    }),
};
