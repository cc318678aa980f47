import {startTransition, useEffect, useState} from 'react';

const Nothing = () => null;

/**
 * A component whose code is loaded when it is first shown, with `Fallback` in its
 * place until then. React.lazy would do, but it keeps a fallback up for 300 ms.
 */
export function onDemand(load, Fallback = Nothing) {
  let loaded;
  return function OnDemand(props) {
    const [{Component, error}, setOutcome] = useState({Component: loaded});

    useEffect(() => {
      if (Component) return;
      load().then(
        module => {
          loaded = module.default;
          startTransition(() => setOutcome({Component: loaded}));
        },
        failure => setOutcome({error: failure}),
      );
    }, [Component]);

    if (error) throw error;
    return Component ? <Component {...props} /> : <Fallback />;
  };
}
