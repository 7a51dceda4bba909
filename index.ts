import { openPhoneServices } from '@/phone/openPhoneServices';
import { start } from '@/root/start';

start(openPhoneServices);
