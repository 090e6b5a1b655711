const getPhoneWindow = () => document.getElementById('phone').contentWindow;

export function restartApp() {
  getPhoneWindow().location.reload();
}

export function dispatchDeviceEvent(name, detail) {
  getPhoneWindow().dispatchEvent(new CustomEvent(name, { detail }));
}
