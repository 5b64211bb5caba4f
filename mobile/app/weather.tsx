export { WeatherScreen as default } from '@/components/weather/WeatherScreen'
