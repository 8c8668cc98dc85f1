import CircleUser from 'lucide-react-native/icons/circle-user';
import Gauge from 'lucide-react-native/icons/gauge';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { TabBar } from '@/features/shell/tab-bar';
import { Workspace } from '@/features/shell/workspace';

export default function ManufacturerTabs() {
  return (
    <Workspace>
      <TabBar
        tabs={[
          { name: 'cockpit', icon: Gauge },
          { name: 'health', icon: HeartPulse },
          { name: 'me', icon: CircleUser },
        ]}
      />
    </Workspace>
  );
}
