import {useFocusEffect} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useCatalogQuery} from '../../api/catalog';
import {
  creditKeys,
  dropOlderLedgerPages,
  useCreditsQuery,
} from '../../api/credits';
import Header from '../../components/common/Header';
import QueryFallback from '../../components/common/QueryFallback';
import Screen from '../../components/common/Screen';
import {showToast} from '../../components/common/Toaster';
import CreditShop from '../../components/feature/credits/CreditShop';
import CreditsSkeleton from '../../components/feature/credits/CreditsSkeleton';
import ROUTES from '../../navigator/routes';

export default function CreditsScreen({navigation, route}) {
  const queryClient = useQueryClient();
  const catalogQuery = useCatalogQuery();
  const creditsQuery = useCreditsQuery();
  const isPushed = route.name === ROUTES.getCredits;
  const header = isPushed && <Header title="Get credits" />;

  const refreshCredits = useCallback(
    () =>
      queryClient.invalidateQueries(
        {queryKey: creditKeys.all},
        {cancelRefetch: false},
      ),
    [queryClient],
  );

  useFocusEffect(
    useCallback(() => {
      refreshCredits();
      return () => dropOlderLedgerPages(queryClient);
    }, [queryClient, refreshCredits]),
  );

  function handlePurchased(message) {
    if (isPushed) {
      showToast(message);
    }
    // The user may have left while the purchase was being verified.
    if (isPushed && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const unloadedQuery = [creditsQuery, catalogQuery].find(({data}) => !data);
  if (unloadedQuery) {
    return (
      <Screen header={header}>
        <QueryFallback query={unloadedQuery}>
          <CreditsSkeleton />
        </QueryFallback>
      </Screen>
    );
  }
  return (
    <CreditShop
      header={header}
      wallet={creditsQuery.data}
      catalog={catalogQuery.data}
      onRefresh={refreshCredits}
      onPurchased={handlePurchased}
    />
  );
}
