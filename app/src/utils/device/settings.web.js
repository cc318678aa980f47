// A page cannot open the browser's settings, so screens say where to find them instead.
export const CAN_OPEN_SETTINGS = false;
export const openSettings = async () => {};
