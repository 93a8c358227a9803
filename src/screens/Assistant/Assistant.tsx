import { useAppSelector } from '../../../libs/redux/hooks';
import { Consent } from './Consent/Consent';
import { Hub } from './Hub/Hub';

export function Assistant() {
  const consent = useAppSelector(state => state.settings.aiConsent);
  return consent ? <Hub /> : <Consent />;
}
