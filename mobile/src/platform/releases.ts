// Phones get new releases from their app store, so there is nothing to watch or reload.

export function watchReleases(_onReady: () => void): void {}

export function loadNewRelease(): void {}
