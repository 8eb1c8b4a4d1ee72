export { useOutboxDelivery as usePhoneMessageRuntime } from './useOutboxDelivery';
