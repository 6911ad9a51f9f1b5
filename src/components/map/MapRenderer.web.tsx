// @rnmapbox/maps has no layers in a browser, so it never enters the web bundle.
export { Plan as MapRenderer } from './plan/Plan';
