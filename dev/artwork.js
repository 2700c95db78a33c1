/** The page that renderArtwork.js photographs: each occasion's artwork at the viewport's width. */
import {createRoot} from 'react-dom/client';
import CoverArtwork from '../src/components/feature/cover/CoverArtwork';
import {ServicesContext} from '../src/context/ServicesContext';
import {occasionThemes} from '../src/theme/occasions';
import LinearGradient from './browser/LinearGradient';

createRoot(document.querySelector('main')).render(
  <ServicesContext value={{LinearGradient}}>
    {Object.keys(occasionThemes).map(occasionId => (
      <section key={occasionId} id={occasionId}>
        <CoverArtwork occasionId={occasionId} />
      </section>
    ))}
  </ServicesContext>,
);
