/** The phone builds carry the icon font, and the system loads it. */
export function loadIconFont(): void {}
