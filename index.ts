import { openPhoneServices } from '@/lib/phone/openPhoneServices';
import { start } from '@/root/start';

start(openPhoneServices);
