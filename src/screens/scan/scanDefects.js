/** In the order in which a user should fix them. */
export const SCAN_DEFECTS = {
  lighting: { icon: 'moon', passLabel: 'Lit', failLabel: 'Dark', advice: 'Too dark. Find more light.' },
  framing: { icon: 'scan', passLabel: 'Framed', failLabel: 'Cut off', advice: 'Bring all four edges into view.' },
  blur: { icon: 'hand-left', passLabel: 'Sharp', failLabel: 'Blur', advice: 'Blurry. Hold the phone still.' },
  glare: { icon: 'sunny', passLabel: 'No glare', failLabel: 'Glare', advice: 'Glare. Tilt away from the light.' },
};

export function getPrimaryDefect(defects) {
  return SCAN_DEFECTS[Object.keys(SCAN_DEFECTS).find((name) => defects.includes(name))];
}
