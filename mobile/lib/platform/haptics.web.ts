// Browsers get no haptics.
export function lightHaptic(): void {}
