import {getErrorMessage} from '../../api/errors';
import {useProfileQuery} from '../../api/profile';
import BrandHeader from '../../components/common/BrandHeader';
import LegalLinks from '../../components/common/LegalLinks';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import NotificationSetting from '../../components/feature/account/NotificationSetting';
import ProfileCard from '../../components/feature/account/ProfileCard';
import SessionActions from '../../components/feature/account/SessionActions';
import StoreActions from '../../components/feature/credits/StoreActions';
import useIsOnline from '../../hooks/useIsOnline';

// The screen never waits for the profile, because signing out must work without the server.
function ConnectionNotice({profileQuery}) {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <Notice
        tone="offline"
        message="You're offline. Connect to change your account."
      />
    );
  }
  return profileQuery.isError ? (
    <Notice
      tone="error"
      message={getErrorMessage(profileQuery.error)}
      action={{
        title: 'Retry',
        isBusy: profileQuery.isFetching,
        onPress: profileQuery.refetch,
      }}
    />
  ) : null;
}

export default function AccountScreen() {
  const profileQuery = useProfileQuery();
  return (
    <Screen header={<BrandHeader />}>
      <Text role="heading" variant="title">
        Account
      </Text>
      <ConnectionNotice profileQuery={profileQuery} />
      <ProfileCard profile={profileQuery.data} />
      <NotificationSetting profile={profileQuery.data} />
      <StoreActions />
      <SessionActions />
      <LegalLinks />
    </Screen>
  );
}
