/** States the cost of a song or version. `balance` is undefined until it has loaded. */
export default function formatCreditLine(balance) {
  if (balance === undefined) {
    return 'Uses 1 credit';
  }
  return balance === 0
    ? 'Uses 1 credit, balance 0'
    : `Uses 1 credit, balance ${balance} → ${balance - 1}`;
}
