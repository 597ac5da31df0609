// A fill's three figures, as the user enters them: amount = quantity × unitPrice.

const FORMULAS = {
  amount: ({ quantity, unitPrice }) => quantity * unitPrice,
  quantity: ({ amount, unitPrice }) => amount / unitPrice,
  unitPrice: ({ amount, quantity }) => amount / quantity,
};

/** Computes the figure `name` from the other two, or returns null when they do not determine it. */
export function deriveFillFigure(name, figures) {
  const hasInputs = Object.keys(FORMULAS).every(
    (other) => other === name || figures[other] !== null,
  );
  const value = hasInputs ? FORMULAS[name](figures) : null;
  return Number.isFinite(value) && value >= 0 ? value : null;
}

/** Moves `editedName` to the front of `entryOrder`, whose last figure is the derived one. */
export function updateEntryOrder(entryOrder, editedName) {
  return [editedName, ...entryOrder.filter((name) => name !== editedName)];
}
