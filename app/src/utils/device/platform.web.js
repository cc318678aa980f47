export const devicePlatform = () => 'web';
