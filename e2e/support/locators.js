export function getButton(page, name) {
  return page.getByRole('button', {name, exact: true});
}

export function getOption(page, name) {
  return page.getByRole('radio', {name, exact: true});
}

export function getField(page, name) {
  return page.getByRole('textbox', {name, exact: true});
}

/** Matches text on the top screen only; covered screens stay in the document. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({visible: true});
}
