/** Joins the non-empty texts of a subtitle, such as "Birthday · Ready · 8 Jan". */
export default function joinDetails(...texts) {
  return texts.filter(Boolean).join(' · ');
}
