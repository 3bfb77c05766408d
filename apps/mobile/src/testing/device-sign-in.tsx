// The system browser, the camera and the owner check. A test says what each of them answers.

jest.mock('expo-device', () => ({ modelName: 'Test phone', isDevice: true }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn(async () => ({ type: 'cancel' })) }));

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(async () => 1),
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));

jest.mock('expo-camera', () => {
  const { View } = jest.requireActual('react-native');
  return {
    useCameraPermissions: jest.fn(() => [{ granted: true }]),
    CameraView: (props) => <View testID="camera" {...props} />,
  };
});
