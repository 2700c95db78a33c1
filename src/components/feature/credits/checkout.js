import formatCredits from '../../../utils/formatCredits';
import formatDay from '../../../utils/formatDay';
import STORE_NAMES from '../../../utils/storeNames';
import {findOffer} from './offers';

/**
 * What the main button does for the selected offer.
 * @typedef {object} Checkout
 * @property {'buy' | 'downgrade' | 'manage' | 'unavailable'} action
 * @property {string} title
 * @property {string} [terms]
 * @property {string} [successMessage] Precedes the number of credits added.
 * @property {string} [warning] Must be confirmed before the purchase.
 */

function describePack({credits, displayPrice}) {
  return {
    action: 'buy',
    title: `Buy ${formatCredits(credits)}`,
    terms: `${displayPrice}, paid once. No subscription.`,
  };
}

function describeFirstPlan({name, displayPrice}) {
  return {
    action: 'buy',
    title: `Start ${name}`,
    terms: `${displayPrice} a month. Renews until you cancel.`,
    successMessage: `You're on ${name}.`,
  };
}

function describeUpgrade(plan) {
  return {
    ...describeFirstPlan(plan),
    title: `Switch to ${plan.name}`,
    terms: `${plan.displayPrice} a month from today, until you cancel.`,
  };
}

function describeDowngrade(plan, {planCredits, subscription}) {
  const startDay = formatDay(subscription.periodEnd);
  const excess = planCredits + plan.credits - plan.rolloverCap;
  return {
    action: 'downgrade',
    title: `Switch to ${plan.name}`,
    terms: `${plan.displayPrice} a month from ${startDay}, until you cancel.`,
    successMessage: `Your plan changes to ${plan.name} on ${startDay}.`,
    warning:
      excess > 0
        ? `${plan.name} keeps up to ${plan.rolloverCap} plan credits. You have ${planCredits} and get ${plan.credits} more on ${startDay}, so you'd lose ${formatCredits(excess)} unless you use them before then. Pack credits aren't affected.`
        : undefined,
  };
}

/** False if a plan purchase starts a subscription and the user is not billed for two. */
function isPlanChange(subscription, store) {
  if (!subscription || subscription.status === 'expired') {
    return false;
  }
  return subscription.store === store || subscription.status !== 'canceled';
}

function describePlan(plan, offers, wallet, store) {
  const {subscription} = wallet;
  if (!isPlanChange(subscription, store)) {
    return describeFirstPlan(plan);
  }
  // A purchase here would start a second subscription instead of changing the first.
  if (subscription.store !== store) {
    return {
      action: 'unavailable',
      title: 'Change plan',
      terms: `Your plan is billed by ${STORE_NAMES[subscription.store]}. Change it there.`,
    };
  }
  if ([subscription.plan, subscription.nextPlan].includes(plan.id)) {
    return {
      action: 'manage',
      title: 'Manage plan',
      terms: `${plan.displayPrice} a month through ${STORE_NAMES[store]}.`,
    };
  }
  return plan.credits > findOffer(offers, subscription.plan).credits
    ? describeUpgrade(plan)
    : describeDowngrade(plan, wallet);
}

/** @returns {Checkout} */
export default function describeCheckout(offer, offers, wallet, store) {
  const checkout = offers.packs.includes(offer)
    ? describePack(offer)
    : describePlan(offer, offers, wallet, store);
  return offer.displayPrice
    ? checkout
    : {action: 'unavailable', title: checkout.title};
}
