import { useContext } from 'react';
import { ServicesContext } from '../context/ServicesContext.js';

const useServices = () => useContext(ServicesContext);

export default useServices;
