import type { Services } from '../common/services/services';
import { requiredContext } from './requiredContext';

export const [ServicesContext, useServices] =
  requiredContext<Services>('useServices');
