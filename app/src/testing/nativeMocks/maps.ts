/** Plain views that keep their props. Find them by test id "map" or "marker". */
export const mapModules = {
  'react-native-maps': () => {
    const {createElement, useImperativeHandle} = jest.requireActual('react');
    const {Pressable, View} = jest.requireActual('react-native');
    const MapView = ({ref, ...props}) => {
      useImperativeHandle(ref, () => ({
        animateToRegion: region => props.onRegionChangeComplete?.(region, {}),
      }));
      return createElement(View, {testID: 'map', ...props});
    };
    const Marker = props =>
      createElement(Pressable, {testID: 'marker', ...props});
    return {default: MapView, Marker};
  },
};
