const TOP_INSET = 47;
const BOTTOM_INSET = 34;

/**
 * react-native-safe-area-context measures the insets as the padding of a hidden element. The two
 * pseudo-elements draw the notch and the home indicator. keep-all breaks Korean between words, as iOS does.
 * A covered screen keeps its layout as on a phone: with display: none, its list would mount every row.
 */
const PHONE_CSS = `
  body > div[style*='safe-area-inset'] { padding: ${TOP_INSET}px 0 ${BOTTOM_INSET}px !important; }
  html::before, html::after {
    content: ''; position: fixed; z-index: 100000; left: 50%; translate: -50%; border-radius: 16px;
  }
  html::before { top: 10px; width: 108px; height: 30px; background: black; }
  html::after { bottom: 8px; width: 134px; height: 5px; background: gray; }
  * { scrollbar-width: none; word-break: keep-all; overflow-wrap: anywhere !important; }
  #root div[aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
  input { outline: none; }
`;

export function addPhoneStyles(): void {
  document.head.append(Object.assign(document.createElement('style'), { textContent: PHONE_CSS }));
}

/** A browser scrolls even an overflow: hidden element to reveal a control, which shifts the whole screen. */
export function preventHiddenOverflowScroll(): void {
  function resetScroll({ target }: Event): void {
    if (
      target instanceof HTMLDivElement &&
      target.scrollLeft !== 0 &&
      getComputedStyle(target).overflowX === 'hidden'
    )
      target.scrollLeft = 0;
  }
  document.addEventListener('scroll', resetScroll, { capture: true });
}
