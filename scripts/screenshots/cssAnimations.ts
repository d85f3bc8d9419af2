// Both functions run in the page, through page.evaluate, so they refer to nothing outside themselves.

/** Skips each finite animation to its end, and pauses each infinite one halfway through a cycle. */
export function freezeAnimations(): void {
  for (const animation of document.getAnimations()) {
    const timing = animation.effect?.getTiming();
    if (timing?.iterations === Infinity) {
      animation.pause();
      animation.currentTime = Number(timing.duration) / 2;
    } else {
      animation.finish();
    }
  }
}

/** An animation that is not yet paused began after the previous step, so it is rewound to its start first. */
export function advanceAnimations(durationMs: number): void {
  for (const animation of document.getAnimations()) {
    const startMs = animation.playState === 'paused' ? Number(animation.currentTime) : 0;
    animation.pause();
    animation.currentTime = startMs + durationMs;
  }
}
