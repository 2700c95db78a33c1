import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useServices} from '../../context/ServicesContext';
import {useSession} from '../../context/SessionContext';
import {creditKeys} from '../credits';
import {deliverPurchase, deliverPurchases, isRefusal} from './delivery';
import {awaitStore, createBillingError} from './errors';

export const billingKeys = {
  products: ['billing', 'products'],
  purchase: ['billing', 'purchase'],
  recovery: ['billing', 'recovery'],
};

/** The store's prices for the plans and packs of `catalog`. Waits while `catalog` is undefined. */
export function useProductsQuery(catalog) {
  const {billing} = useServices();
  const productIds =
    catalog && [...catalog.plans, ...catalog.packs].map(({id}) => id);
  return useQuery({
    queryKey: [...billingKeys.products, productIds],
    queryFn: async () => {
      const products = await awaitStore(billing.getProducts(productIds));
      if (products.length === 0) {
        throw createBillingError('store_unavailable');
      }
      return products;
    },
    enabled: Boolean(catalog),
    meta: {isPersisted: false},
  });
}

/** Opens the store's sheet for `{productId, isDowngrade}`, and resolves to the PurchaseResult. */
export function usePurchaseMutation() {
  const {billing} = useServices();
  const userId = useSession().session.user.id;
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: billingKeys.purchase,
    mutationFn: async ({productId, isDowngrade}) => {
      const purchase = await awaitStore(
        billing.purchase(productId, {userId, isDowngrade}),
      );
      try {
        return await deliverPurchase(billing, queryClient, purchase);
      } catch (error) {
        if (isRefusal(error)) {
          throw error;
        }
        queryClient.invalidateQueries({queryKey: billingKeys.recovery});
        throw createBillingError('purchase_unconfirmed');
      }
    },
  });
}

/** Resolves to `{restoredCount}`, the number of the store's purchases that the server accepted. */
export function useRestorePurchasesMutation() {
  const {billing} = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      const purchases = await awaitStore(billing.restore());
      const {deliveredCount, errors} = await deliverPurchases(
        billing,
        queryClient,
        purchases,
      );
      // Another account's purchase on this store account does not fail the user's own.
      const [error] = errors.filter(
        item => deliveredCount === 0 || !isRefusal(item),
      );
      if (error) {
        throw error;
      }
      return {restoredCount: deliveredCount};
    },
  });
}

/** Opens the store's subscription settings, then reloads the wallet. */
export function useManageSubscriptionMutation() {
  const {billing} = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => awaitStore(billing.openManage()),
    onSuccess: () => {
      queryClient.invalidateQueries({queryKey: creditKeys.all});
    },
  });
}
