/** Returns SVG path data for a circle. Many circles in one Path need only one native view. */
export default function buildCirclePath(cx, cy, radius) {
  const arc = `a${radius} ${radius} 0 0 1`;
  return `M${cx - radius} ${cy}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}
