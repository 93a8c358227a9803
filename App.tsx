import { type AppProps, AppProviders } from './src/AppProviders';
import { Shell } from './src/navigation/Shell';

export function App(props: AppProps) {
  return (
    <AppProviders {...props}>
      <Shell />
    </AppProviders>
  );
}
