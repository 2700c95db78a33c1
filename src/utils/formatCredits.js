export default function formatCredits(creditCount) {
  return creditCount === 1 ? '1 credit' : `${creditCount} credits`;
}
