import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { getEngine } from '@/engine';
import { AndroidWidget } from './AndroidWidget';
import { type WidgetContent, widgetContent } from './content';
import { WIDGET_NAME } from './name';

// Android asks for a drawing when a widget is placed or resized, also while the app has no screen.
registerWidgetTaskHandler(async ({ renderWidget }) => {
  renderWidget(<AndroidWidget {...(await widgetContent(await getEngine()))} />);
});

export function showWidget(content: WidgetContent): Promise<void> {
  return requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: () => <AndroidWidget {...content} /> });
}
