/** Runs in the page. Lists small touch targets and content that overflows the screen width. */
export function findLayoutProblems() {
  const MIN_TARGET_SIZE = 44;
  const ROUNDING_TOLERANCE = 1;
  const TARGET_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'];
  const targetSelector = ['a[href]', 'input', 'textarea']
    .concat(TARGET_ROLES.map((role) => `[role=${role}]`))
    .join();

  function listAncestors({ parentElement }) {
    return parentElement ? [parentElement, ...listAncestors(parentElement)] : [];
  }

  function isInHorizontalScroller(element) {
    return listAncestors(element).some((ancestor) =>
      ['auto', 'scroll'].includes(getComputedStyle(ancestor).overflowX),
    );
  }

  function describeProblem(element) {
    const { left, right, width, height } = element.getBoundingClientRect();
    // The closed drawer lies wholly to the left of the screen.
    if (right <= 0 || !element.checkVisibility({ visibilityProperty: true })) return null;
    if (element.matches(targetSelector) && Math.round(Math.min(width, height)) < MIN_TARGET_SIZE) {
      return `touch target is ${Math.round(width)}×${Math.round(height)}`;
    }
    const isOffScreen = left < -ROUNDING_TOLERANCE || right > innerWidth + ROUNDING_TOLERANCE;
    if (isOffScreen && !isInHorizontalScroller(element)) {
      return `spans x=${Math.round(left)} to ${Math.round(right)} of ${innerWidth}`;
    }
    return null;
  }

  return [...document.body.querySelectorAll(':not(svg *)')].flatMap((element) => {
    const problem = describeProblem(element);
    const label = element.ariaLabel ?? element.textContent.slice(0, 60);
    return problem ? [`"${label}" ${problem}`] : [];
  });
}
